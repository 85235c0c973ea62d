import { MessageView } from '@/shared/components/MessageView';
import { Screen } from '@/shared/components/Screen';

import { NewTestButton } from './NewTestButton';

export function NoSessionsView({ glyph, title, message }) {
  return (
    <Screen>
      <MessageView glyph={glyph} title={title} message={message}>
        <NewTestButton />
      </MessageView>
    </Screen>
  );
}
