import Chip from '../../../components/ui/Chip';
import ChipGroup from '../../../components/ui/ChipGroup';
import TextField from '../../../components/ui/TextField';
import { COPING_ICONS } from '../../../data/copingIcons';
import { GUIDES } from '../../../data/guides';
import { MAX_NAME_LENGTH } from '../../../data/limits';

/** While `fields.followsGuide`, picking a guide picks its icon too. `children` go under the name. */
export default function CopingFields({ fields, nameError, onChange, children }) {
  const { name, icon, guideType, followsGuide } = fields;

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
            onPress={() => onChange({ ...fields, icon: choice.name, followsGuide: false })}
          />
        ))}
      </ChipGroup>
    </>
  );
}
