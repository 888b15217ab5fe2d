import BarRow from './BarRow';
import Panel from './Panel';
import { GUIDE_BY_ID } from '../../../data/guides';
import { useCopingsById } from '../../../hooks/useSavedData';
import { USES_TO_RANK } from '../../../rules/stats/ranking';
import { averageText } from '../../../rules/wording';

export default function RankingPanel({ ranking }) {
  const copingsById = useCopingsById();

  return (
    <Panel
      title="What helps most"
      detail={`Average relief per session, for copings that you tried ${USES_TO_RANK} times or more`}
      isEmpty={ranking.length === 0}
      emptyText={`Try a coping ${USES_TO_RANK} times to rank it`}
    >
      {ranking.map(({ copingId, uses, averageRelief }) => {
        // While this tab is hidden, its ranking can outlast the copings that a wipe removed.
        const coping = copingsById.get(copingId);
        return (
          coping && (
            <BarRow
              key={copingId}
              testID={`rank-${copingId}`}
              label={coping.name}
              figure={`${averageText(averageRelief)} points · ${uses} uses`}
              value={averageRelief}
              outOf={ranking[0].averageRelief}
              color={GUIDE_BY_ID[coping.guideType].color}
            />
          )
        );
      })}
    </Panel>
  );
}
