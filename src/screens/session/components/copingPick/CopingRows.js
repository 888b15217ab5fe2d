import { pickCoping } from './useChoices';
import CopingDisc from '../../../../components/CopingDisc';
import Row from '../../../../components/ui/Row';
import useScreenFit from '../../../../hooks/useScreenFit';
import { shownName } from '../../../../rules/copings/names';

/** The user's copings, in their order. `best` is marked, and `detailOf` gives each one's line. */
export default function CopingRows({ copings, best, detailOf }) {
  const { isNarrow } = useScreenFit();

  return copings.map((coping) => (
    <Row
      key={coping.id}
      testID={`coping-${coping.id}`}
      disc={<CopingDisc coping={coping} size={40} />}
      label={shownName(coping)}
      mark={coping === best ? 'Worth a try' : undefined}
      detail={detailOf(coping)}
      end={isNarrow ? false : undefined}
      onPress={() => pickCoping(coping)}
    />
  ));
}
