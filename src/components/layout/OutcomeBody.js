import { useEffect, useRef } from 'react';

import ScrollBody from './ScrollBody';
import Banner from '../ui/Banner';

/** A ScrollBody with a Banner under its `title`, which it scrolls to when there is an `outcome`. */
export default function OutcomeBody({ title, outcome, children }) {
  const body = useRef(null);
  useEffect(() => {
    if (outcome) body.current.scrollTo({ y: 0, animated: false });
  }, [outcome]);

  return (
    <ScrollBody ref={body}>
      {title}
      <Banner {...outcome} />
      {children}
    </ScrollBody>
  );
}
