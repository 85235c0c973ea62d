import IconPlus from '@tabler/icons-react-native/IconPlus';

import { ActionButton } from '@/shared/components/ActionButton';

import { useOpenNewTest } from '../hooks/useOpenNewTest';

export function NewTestButton() {
  const openNewTest = useOpenNewTest();
  return <ActionButton label="New test" glyph={IconPlus} onPress={openNewTest} />;
}
