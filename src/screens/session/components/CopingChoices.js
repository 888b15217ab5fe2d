import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AddCopingButton from '../../../components/AddCopingButton';
import CopingDisc from '../../../components/CopingDisc';
import SuggestionChips from '../../../components/SuggestionChips';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Row from '../../../components/ui/Row';
import useSavedData from '../../../hooks/useSavedData';
import { activeCopings } from '../../../rules/copings/list';
import { dispatch } from '../../../stores/draft';
import { SPACE } from '../../../theme/measures';

export default function CopingChoices({ run }) {
  const copings = activeCopings(useSavedData((saved) => saved.copings));

  // Suggestions that an empty list brought out stay for the rest of the visit.
  const [isSuggesting, setIsSuggesting] = useState(false);
  if (copings.length === 0 && !isSuggesting) setIsSuggesting(true);

  return (
    <>
      {copings.map((coping) => (
        <Row
          key={coping.id}
          testID={`coping-${coping.id}`}
          disc={<CopingDisc coping={coping} />}
          label={coping.name}
          onPress={() => dispatch({ type: 'pickCoping', copingId: coping.id })}
        />
      ))}
      {copings.length === 0 && (
        <Card>
          <AppText centered>
            No copings yet. A coping is any small thing that helps you through.
          </AppText>
          <AddCopingButton />
        </Card>
      )}
      {isSuggesting && (
        <View style={styles.suggestions}>
          <SuggestionChips run={run} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // At the bottom, the chips stay under the thumb as the list above them grows.
  suggestions: { marginTop: 'auto', paddingVertical: SPACE.sm },
});
