import TopBar from '../../../components/TopBar';
import { askToQuit } from '../../../hooks/sessionFlow';
import useDraft from '../../../hooks/useDraft';

/** Has the session's × when it was opened in mid-session. */
export default function CopingsTopBar({ title }) {
  const isInSession = useDraft((draft) => draft !== null);
  return <TopBar title={title} onClose={isInSession ? askToQuit : undefined} />;
}
