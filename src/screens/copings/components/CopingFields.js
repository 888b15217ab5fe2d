import { useState } from 'react';

import Chip from '../../../components/ui/Chip';
import ChipGroup from '../../../components/ui/ChipGroup';
import TextField from '../../../components/ui/TextField';
import { COPING_ICONS } from '../../../data/copingIcons';
import { GUIDES } from '../../../data/guides';
import { MAX_NAME_LENGTH } from '../../../data/limits';

/** `children` go under the name. */
export default function CopingFields({ fields, isNew, nameError, onChange, children }) {
  const { name, icon, guideType } = fields;
  // A new coping's icon follows its guide until the user picks one.
  const [followsGuide, setFollowsGuide] = useState(isNew);

  function handleIcon(picked) {
    setFollowsGuide(false);
    onChange({ ...fields, icon: picked });
  }

  return (
    <>
      <TextField
        testID="name"
        label="Name"
        placeholder="Call a friend"
        returnKeyType="done"
        limit={MAX_NAME_LENGTH}
        value={name}
        error={nameError}
        onChangeText={(text) => onChange({ ...fields, name: text })}
      />
      {children}
      <ChipGroup title="Guide" role="radiogroup">
        {GUIDES.map((guide) => (
          <Chip
            key={guide.id}
            role="radio"
            label={guide.label}
            isChosen={guide.id === guideType}
            onPress={() =>
              onChange({ ...fields, guideType: guide.id, icon: followsGuide ? guide.icon : icon })
            }
          />
        ))}
      </ChipGroup>
      <ChipGroup title="Icon" role="radiogroup">
        {COPING_ICONS.map((choice) => (
          <Chip
            key={choice.name}
            role="radio"
            aria-label={choice.label}
            icon={choice.name}
            isChosen={choice.name === icon}
            onPress={() => handleIcon(choice.name)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
