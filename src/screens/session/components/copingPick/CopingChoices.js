import CopingDisc from '../../../../components/CopingDisc';
import Row from '../../../../components/ui/Row';
import useStats from '../../../../hooks/useStats';
import { shownName } from '../../../../rules/copings/names';
import { copingDetail } from '../../../../rules/session/wording';
import { dispatch } from '../../../../stores/draft';

/** `triedIds` are the copings that came before this pick in the session. */
export default function CopingChoices({ copings, triedIds }) {
  const { ranking } = useStats().stats;

  return copings.map((coping) => (
    <Row
      key={coping.id}
      testID={`coping-${coping.id}`}
      disc={<CopingDisc coping={coping} />}
      label={shownName(coping)}
      detail={copingDetail(coping.id, ranking, triedIds)}
      onPress={() => dispatch({ type: 'pickCoping', copingId: coping.id })}
    />
  ));
}
