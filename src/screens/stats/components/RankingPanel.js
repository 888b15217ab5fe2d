import BarRow from './BarRow';
import Panel from './Panel';
import { GUIDE_BY_ID } from '../../../data/guides';
import { USES_TO_RANK } from '../../../rules/stats/ranking';
import { averageText } from '../../../rules/wording';

export default function RankingPanel({ ranking, copingsById }) {
  return (
    <Panel
      title="What helps most"
      detail={`Average relief per session, for copings that you tried ${USES_TO_RANK} times or more`}
      isEmpty={ranking.length === 0}
      emptyText={`Try a coping ${USES_TO_RANK} times to rank it`}
    >
      {ranking.map(({ copingId, uses, averageRelief }) => {
        const coping = copingsById.get(copingId);
        return (
          <BarRow
            key={copingId}
            testID={`rank-${copingId}`}
            label={coping.name}
            figure={`${averageText(averageRelief)} points · ${uses} uses`}
            value={averageRelief}
            outOf={ranking[0].averageRelief}
            color={GUIDE_BY_ID[coping.guideType].color}
          />
        );
      })}
    </Panel>
  );
}
