import { memo, type ComponentType } from 'react';
import type { TemplateId } from '../../../domain/labels/templates';
import { EstateArtwork } from './EstateArtwork';
import { GardenArtwork } from './GardenArtwork';
import { HillsideArtwork } from './HillsideArtwork';
import { HoneycombArtwork } from './HoneycombArtwork';
import { KraftArtwork } from './KraftArtwork';
import { MidnightArtwork } from './MidnightArtwork';
import { ModernArtwork } from './ModernArtwork';
import { ReserveArtwork } from './ReserveArtwork';
import type { ArtworkProps } from './shapes';

/** Memoized, so that a keystroke renders only the label's text. */
export const TEMPLATE_ARTWORK: Record<TemplateId, ComponentType<ArtworkProps>> = {
  estate: memo(EstateArtwork),
  reserve: memo(ReserveArtwork),
  modern: memo(ModernArtwork),
  garden: memo(GardenArtwork),
  kraft: memo(KraftArtwork),
  hillside: memo(HillsideArtwork),
  honeycomb: memo(HoneycombArtwork),
  midnight: memo(MidnightArtwork),
};
