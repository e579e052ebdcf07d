import type { Hue } from '../domain/tasting/vocabulary';

export const hueColors: Record<Hue, string> = {
  straw: '#F1E8B4',
  lemon: '#EFE07C',
  gold: '#E9BF4B',
  amber: '#DB942E',
  copper: '#C06C38',
  brown: '#7A4A27',
  salmon: '#F5A98A',
  pink: '#F08DA4',
  ruby: '#B81F43',
  purple: '#7B2367',
  garnet: '#8C2A2B',
  tawny: '#A4502C',
};
