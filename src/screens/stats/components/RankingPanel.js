import { useState } from 'react';

import BarRow from './BarRow';
import FeelingChips from './FeelingChips';
import Note from './Note';
import Panel from './Panel';
import ShortList from './ShortList';
import { GUIDE_BY_ID } from '../../../data/guides';
import { shownName } from '../../../rules/copings/names';
import { easedText } from '../../../rules/stats/helps';
import { USES_TO_RANK, rankedFeelings, rankingScale } from '../../../rules/stats/ranking';
import {
  noHelpText,
  rankingKey,
  rankingTitle,
  unrankedText,
} from '../../../rules/stats/wording/ranking';
import { averageText } from '../../../rules/wording';

const ROWS_AT_FIRST = 10;

export default function RankingPanel({ stats, copingsById }) {
  const [pickedId, setPickedId] = useState(null);
  const emotionIds = rankedFeelings(stats);
  // Deleting a record can take away the picked feeling's ranking.
  const emotionId = emotionIds.includes(pickedId) ? pickedId : null;
  const ranking = emotionId ? stats.rankingByEmotion[emotionId] : stats.ranking;

  function renderRow(rank) {
    const coping = copingsById.get(rank.copingId);
    return (
      <BarRow
        key={coping.id}
        testID={`rank-${coping.id}`}
        label={shownName(coping)}
        mark={coping.archived && 'archived'}
        figure={easedText(rank)}
        barLabel={`relief ${averageText(rank.averageRelief)}`}
        value={rank.averageRelief}
        outOf={rankingScale(ranking)}
        color={GUIDE_BY_ID[coping.guideType].color}
      />
    );
  }

  return (
    <Panel
      title={rankingTitle(stats.ranking)}
      isEmpty={ranking.length === 0}
      emptyText={`Try a coping ${USES_TO_RANK} times to rank it`}
      footnote={!emotionId && unrankedText(stats.unranked, copingsById)}
    >
      {emotionIds.length > 0 && (
        <FeelingChips emotionIds={emotionIds} chosenId={emotionId} onChoose={setPickedId} />
      )}
      <ShortList rows={ranking} limit={ROWS_AT_FIRST} renderRow={renderRow} />
      <Note shade="text">{noHelpText(ranking, emotionId)}</Note>
      <Note variant="caption">{rankingKey(ranking)}</Note>
    </Panel>
  );
}
