import { SpanIndex, type Span } from './SpanIndex';
import { EdgeTracks, LatticeTracks, type LatticeOptions } from './TrackSet';

/** The normal distance between parallel segments. */
export const TRACK_PITCH = 8;

/** The blocks, segments and tracks of one orientation. */
class RoutingAxis {
  readonly blocks = new SpanIndex();
  readonly segments = new SpanIndex();
  /** In order of preference. */
  readonly lattices: readonly LatticeTracks[];
  /** The first lattice without the segments. */
  readonly emptyLattice: LatticeTracks;
  private edgeTracks?: EdgeTracks;

  constructor(latticeOptions: readonly [LatticeOptions, ...LatticeOptions[]]) {
    this.emptyLattice = new LatticeTracks(this.blocks, new SpanIndex(), latticeOptions[0]);
    this.lattices = latticeOptions.map((options) => new LatticeTracks(this.blocks, this.segments, options));
  }

  /** Returns a function that removes the span again. */
  addSpan(indexName: 'blocks' | 'segments', span: Span): () => void {
    const invalidateTracks = () => {
      for (const lattice of this.lattices) lattice.invalidateTracks(span);
      if (indexName !== 'blocks') return;
      this.emptyLattice.invalidateTracks(span);
      this.edgeTracks = undefined;
    };
    this[indexName].addSpan(span);
    invalidateTracks();
    return () => {
      this[indexName].removeSpan(span);
      invalidateTracks();
    };
  }

  getEdgeTracks(): EdgeTracks {
    return (this.edgeTracks ??= new EdgeTracks(this.blocks));
  }
}

export interface RoutingSpace {
  horizontal: RoutingAxis;
  vertical: RoutingAxis;
}

/** The clearance above and below a block is larger than beside it, because ports protrude there. */
export function createRoutingSpace(): RoutingSpace {
  return {
    horizontal: new RoutingAxis([
      { pitch: TRACK_PITCH, sideClearance: 16, endClearance: 8 },
      { pitch: TRACK_PITCH / 2, sideClearance: 12, endClearance: 4 },
    ]),
    vertical: new RoutingAxis([
      { pitch: TRACK_PITCH, sideClearance: 8, endClearance: 16 },
      { pitch: TRACK_PITCH / 2, sideClearance: 4, endClearance: 12 },
    ]),
  };
}
