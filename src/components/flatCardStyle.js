/** Removes the frame of a Card that lies on another surface, such as a sheet or a card. */
export const FLAT_CARD_STYLE = {
  padding: 0,
  borderWidth: 0,
  backgroundColor: 'transparent',
  boxShadow: 'none',
};
