import { STORAGE_PROBLEMS } from '../data/messages';
import useLibrary from '../hooks/useLibrary';
import Notice from './Notice';

export default function StorageNotice() {
  const problem = useLibrary((library) => library.problem);
  return <Notice testID="storage-notice" title={STORAGE_PROBLEMS[problem]} />;
}
