export function ReadAloudCard() {
  return null;
}
