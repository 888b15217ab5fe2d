import { STORAGE_PROBLEMS } from '../data/messages';
import useLibrary from '../hooks/useSavedData';
import Notice from './ui/Banner';

export default function StorageNotice() {
  const problem = useLibrary((library) => library.problem);
  return <Notice testID="storage-notice" title={STORAGE_PROBLEMS[problem]} />;
}
