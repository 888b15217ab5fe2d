import { SAVE_FAILED, SPACE_HINT } from '../data/messages';
import useSavedData from '../hooks/useSavedData';
import Banner from './ui/Banner';

/** A Banner that adds the likely cause to a failed save. */
export default function ErrorBanner({ title, detail, ...props }) {
  const cause = useSavedData(({ problem }) =>
    problem === 'unreadable' ? 'Nothing can be saved until you restart the app.' : SPACE_HINT,
  );
  return <Banner title={title} detail={title === SAVE_FAILED ? cause : detail} {...props} />;
}
