import arLayout from '../../../keyboard/data/layouts/ar.json';
import deLayout from '../../../keyboard/data/layouts/de.json';
import enLayout from '../../../keyboard/data/layouts/en.json';
import esLayout from '../../../keyboard/data/layouts/es.json';
import frLayout from '../../../keyboard/data/layouts/fr.json';
import idLayout from '../../../keyboard/data/layouts/id.json';
import itLayout from '../../../keyboard/data/layouts/it.json';
import jaFlickLayout from '../../../keyboard/data/layouts/ja-flick.json';
import jaRomajiLayout from '../../../keyboard/data/layouts/ja-romaji.json';
import koLayout from '../../../keyboard/data/layouts/ko.json';
import nlLayout from '../../../keyboard/data/layouts/nl.json';
import plLayout from '../../../keyboard/data/layouts/pl.json';
import ptLayout from '../../../keyboard/data/layouts/pt.json';
import ruLayout from '../../../keyboard/data/layouts/ru.json';
import trLayout from '../../../keyboard/data/layouts/tr.json';
import ukLayout from '../../../keyboard/data/layouts/uk.json';
import viLayout from '../../../keyboard/data/layouts/vi.json';

/** Every file of keyboard/data/layouts, in the order in which they are offered. */
export const LAYOUTS = [
  enLayout,
  esLayout,
  jaFlickLayout,
  jaRomajiLayout,
  viLayout,
  koLayout,
  frLayout,
  deLayout,
  ptLayout,
  itLayout,
  nlLayout,
  plLayout,
  trLayout,
  idLayout,
  ruLayout,
  ukLayout,
  arLayout,
];

/** Returns the layouts of `layoutIds` in that order, without those that this release lacks. */
export function findLayouts(layoutIds) {
  return layoutIds.flatMap(id => LAYOUTS.filter(layout => layout.id === id));
}

export function isVietnamese(layout) {
  return layout.inputMethod === 'vietnamese';
}
