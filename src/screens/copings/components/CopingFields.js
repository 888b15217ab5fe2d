import Chip from '../../../components/ui/Chip';
import ChipGroup from '../../../components/ui/ChipGroup';
import TextField from '../../../components/ui/TextField';
import { COPING_ICONS } from '../../../data/copingIcons';
import { GUIDES, GUIDE_BY_ID } from '../../../data/guides';
import { MAX_NAME_LENGTH } from '../../../data/limits';

export default function CopingFields({ fields, nameError, onChange }) {
  const { name, icon, guideType } = fields;
  // The icon follows the guide until the user picks a different one.
  const isDefaultIcon = icon === GUIDE_BY_ID[guideType].icon;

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
      <ChipGroup title="Guide" role="radiogroup">
        {GUIDES.map((guide) => (
          <Chip
            key={guide.id}
            role="radio"
            label={guide.label}
            isChosen={guide.id === guideType}
            onPress={() =>
              onChange({ ...fields, guideType: guide.id, icon: isDefaultIcon ? guide.icon : icon })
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
            onPress={() => onChange({ ...fields, icon: choice.name })}
          />
        ))}
      </ChipGroup>
    </>
  );
}
