import { useState } from 'react';

import Button from '../../../components/ui/Button';
import { numberText } from '../../../rules/wording';

/** The first `limit` rows, with the rest behind a button. */
export default function ShortList({ rows, limit, renderRow }) {
  const [showsAll, setShowsAll] = useState(false);

  return (
    <>
      {(showsAll ? rows : rows.slice(0, limit)).map(renderRow)}
      {rows.length > limit && (
        <Button
          kind="quiet"
          label={showsAll ? 'Show fewer' : `Show all ${numberText(rows.length)}`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </>
  );
}
