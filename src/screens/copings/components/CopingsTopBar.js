import TopBar from '../../../components/layout/TopBar';
import useDraft from '../../../stores/draft';
import { askToQuit } from '../../../stores/sessionFlow';

/** Has the session's × when it was opened in mid-session. */
export default function CopingsTopBar({ title }) {
  const isInSession = useDraft((draft) => draft !== null);
  return <TopBar title={title} onClose={isInSession ? askToQuit : undefined} />;
}
