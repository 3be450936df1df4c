import { Notice } from '../common/Notice';

export function ManualNotice() {
  return (
    <Notice
      icon="book-open-variant"
      title="Your car’s message and manual come first"
      message="Symbols and colors vary between makers. If you are unsure, stop somewhere safe and call for help."
    />
  );
}
