import { changeSavedData } from './savedData';
import * as rules from '../rules/copings/list';
import { takeSuggestion } from '../rules/copings/suggestions';
import { COPING, checkedRow } from '../rules/schema';
import { currentStamp } from '../services/clock';
import { newId } from '../services/ids';

const changeCopings = (change) =>
  changeSavedData(({ copings, sessions }) => ({
    copings: change(copings, sessions).map((coping) => checkedRow(COPING, coping)),
  }));

const dated = (coping) => ({ ...coping, createdAt: currentStamp() });

export const saveCoping = (coping) =>
  changeCopings((copings) => rules.putCoping(copings, dated(coping)));

export const acceptSuggestions = (suggestions) =>
  changeCopings((copings) =>
    suggestions
      .map((suggestion) => dated({ ...suggestion, id: newId() }))
      .reduce(takeSuggestion, copings),
  );

export const moveCoping = (id, direction) =>
  changeCopings((copings) => rules.moveCoping(copings, id, direction));

export const archiveCoping = (id) => changeCopings((copings) => rules.archiveCoping(copings, id));

export const restoreCoping = (id) => changeCopings((copings) => rules.restoreCoping(copings, id));

export const deleteCoping = (id, draft) =>
  changeCopings((copings, sessions) => rules.deleteCoping(copings, id, sessions, draft));
