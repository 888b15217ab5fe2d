import useSavedData from '../hooks/useSavedData';
import Banner from './ui/Banner';
import { storageProblemText } from '../rules/backup/wording';

export default function StorageBanner({ isOnAbout }) {
  const problem = useSavedData((saved) => saved.problem);
  const hasSetAside = useSavedData((saved) => saved.hasSetAside);
  const recordCount = useSavedData((saved) => saved.problem && saved.sessions.length);
  return (
    <Banner
      testID="storage-notice"
      {...storageProblemText({ problem, hasSetAside, recordCount, isOnAbout })}
    />
  );
}
