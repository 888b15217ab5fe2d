import { useState } from 'react';

import BarRow from './BarRow';
import FeelingChips from './FeelingChips';
import Note from './Note';
import Panel from './Panel';
import useShortList from './useShortList';
import { GUIDE_BY_ID } from '../../../data/guides';
import useSavedData from '../../../hooks/useSavedData';
import { shownName } from '../../../rules/copings/names';
import { rankingScale } from '../../../rules/stats/ranking';
import { easedText, rankingNote, rankingTitle } from '../../../rules/stats/wording/ranking';
import { averageText } from '../../../rules/wording';

const ROWS_AT_FIRST = 8;

/** The chosen chip, or null for all feelings. It is given up with the last record of its feeling. */
function useChosenFeeling() {
  const [chosenId, setChosenId] = useState(null);
  const isGone = useSavedData(
    ({ sessions }) =>
      chosenId !== null && !sessions.some(({ emotionId }) => emotionId === chosenId),
  );
  if (isGone) setChosenId(null);
  return [chosenId, setChosenId];
}

export default function RankingPanel({ stats, copingsById }) {
  const [emotionId, setEmotionId] = useChosenFeeling();
  const ranking = emotionId ? stats.rankingByEmotion[emotionId] : stats.ranking;
  const title = rankingTitle(stats.ranking);
  const { shown, toggle } = useShortList(title, ranking, ROWS_AT_FIRST);

  function renderRow(rank) {
    const coping = copingsById.get(rank.copingId);
    const [name, figure] = [shownName(coping), averageText(rank.averageRelief)];
    const detail = easedText(rank) + (coping.archived ? ', archived' : '');
    return (
      <BarRow
        key={coping.id}
        testID={`rank-${coping.id}`}
        role="group"
        aria-label={`${name}, ${detail}, average relief ${figure}`}
        label={name}
        detail={detail}
        figure={figure}
        share={rank.averageRelief / rankingScale(ranking)}
        color={GUIDE_BY_ID[coping.guideType].color}
      />
    );
  }

  return (
    <Panel
      title={title}
      aside={<Note variant="caption">average relief</Note>}
      emptyText={stats.ranking.length === 0 && rankingNote(stats.ranking, null)}
    >
      <FeelingChips emotions={stats.emotions} chosenId={emotionId} onChoose={setEmotionId} />
      {shown.map(renderRow)}
      <Note>{rankingNote(ranking, emotionId)}</Note>
      {toggle}
    </Panel>
  );
}
