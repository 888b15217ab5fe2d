import BarRow from './BarRow';
import Panel from './Panel';
import ShortList from './ShortList';
import { GUIDE_BY_ID } from '../../../data/guides';
import { shownName } from '../../../rules/copings/names';
import { USES_TO_RANK, rankingScale } from '../../../rules/stats/ranking';
import { rankingHeading, unrankedText } from '../../../rules/stats/wording';
import { averageText, countOf } from '../../../rules/wording';

const ROWS_AT_FIRST = 10;

export default function RankingPanel({ stats: { ranking, unranked }, copingsById }) {
  const scale = rankingScale(ranking);

  function renderRow({ copingId, uses, averageRelief }) {
    const coping = copingsById.get(copingId);
    return (
      <BarRow
        key={copingId}
        testID={`rank-${copingId}`}
        label={shownName(coping)}
        mark={coping.archived && 'archived'}
        figure={averageText(averageRelief)}
        detail={countOf(uses, 'use')}
        value={averageRelief}
        outOf={scale}
        color={GUIDE_BY_ID[coping.guideType].color}
      />
    );
  }

  return (
    <Panel
      {...rankingHeading(ranking)}
      isEmpty={ranking.length === 0}
      emptyText={`Try a coping ${USES_TO_RANK} times to rank it`}
      footnote={unrankedText(unranked, copingsById)}
    >
      <ShortList rows={ranking} limit={ROWS_AT_FIRST} renderRow={renderRow} />
    </Panel>
  );
}
