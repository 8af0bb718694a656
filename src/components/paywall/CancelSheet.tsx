import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { closeSheet, openSheet } from '../ui/sheet';

export function askBeforeCancelling(consequence: string, cancel: () => void): void {
  openSheet({
    title: 'Cancel your subscription?',
    testID: 'cancel-sheet',
    content: (
      <>
        <AppText>{consequence}</AppText>
        <Button
          testID="confirm-cancel"
          variant="danger"
          label="Cancel subscription"
          onPress={() => {
            closeSheet();
            cancel();
          }}
        />
        <Button
          testID="keep-subscription"
          variant="secondary"
          label="Keep it"
          onPress={closeSheet}
        />
      </>
    ),
  });
}
