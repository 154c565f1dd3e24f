import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ActionCard } from '../../../components/ActionCard';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { useStackNavigation } from '../../../navigation/stack';

export function AddRecipeButton() {
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openScreen(name: 'RecipeImport' | 'RecipeEditor') {
    setIsOpen(false);
    navigation.navigate(name);
  }

  return (
    <>
      <IconButton icon={Plus} label="Add a recipe" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Add a recipe" onClose={() => setIsOpen(false)}>
          <ActionCard
            icon={Link}
            title="Import a recipe"
            description="From a link or pasted text"
            onPress={() => openScreen('RecipeImport')}
          />
          <ActionCard
            icon={Pencil}
            title="Write a recipe"
            description="Start from a blank page"
            onPress={() => openScreen('RecipeEditor')}
          />
        </Sheet>
      )}
    </>
  );
}
