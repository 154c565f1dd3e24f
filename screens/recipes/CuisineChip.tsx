import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { CUISINES } from '../../shared/enums';

interface CuisineChipProps {
  cuisines: readonly string[];
  onChange: (cuisines: readonly string[]) => void;
}

/** Opens the choice of cuisines or, while some are chosen, clears them in one tap. */
export function CuisineChip({ cuisines, onChange }: CuisineChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [firstCuisine, ...otherCuisines] = cuisines;

  function toggleCuisine(cuisine: string) {
    const remainingCuisines = cuisines.filter(other => other !== cuisine);
    onChange(cuisines.includes(cuisine) ? remainingCuisines : [...cuisines, cuisine]);
  }

  return (
    <>
      {firstCuisine === undefined ? (
        <Chip
          kind="menu"
          label="Cuisine"
          accessibleName="Cuisine: Any cuisine"
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Chip
          kind="action"
          icon={X}
          isSelected
          label={
            otherCuisines.length > 0 ? `${firstCuisine} +${otherCuisines.length}` : firstCuisine
          }
          accessibleName={`Clear cuisine: ${cuisines.join(', ')}`}
          onPress={() => onChange([])}
        />
      )}
      {isOpen && (
        <Sheet
          title="Cuisine"
          onClose={() => setIsOpen(false)}
          footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
        >
          <ChipGroup>
            {CUISINES.map(cuisine => (
              <Chip
                key={cuisine}
                label={cuisine}
                isSelected={cuisines.includes(cuisine)}
                onPress={() => toggleCuisine(cuisine)}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}
