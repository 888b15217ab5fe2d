import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AddCopingButton from '../../../components/AddCopingButton';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CopingDisc from '../../../components/CopingDisc';
import Row from '../../../components/Row';
import SuggestionChips from '../../../components/SuggestionChips';
import { dispatch } from '../../../hooks/useDraft';
import useLibrary from '../../../hooks/useLibrary';
import { activeCopings } from '../../../rules/copings';
import { SPACE } from '../../../theme/measures';

export default function CopingChoices({ run }) {
  const copings = activeCopings(useLibrary((library) => library.copings));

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
