import blankWall from './blank-wall.jpg';
import hotelNotice from './hotel-notice.jpg';
import manga from './manga.jpg';
import ramenMenu from './ramen-menu.jpg';
import vietnameseMenu from './vietnamese-menu.jpg';

/** The address of each sample scene, by name. drawScenes.mjs draws them. */
export const SCENE_URIS = {
  'ramen-menu': ramenMenu,
  'vietnamese-menu': vietnameseMenu,
  manga,
  'hotel-notice': hotelNotice,
  'blank-wall': blankWall,
};
