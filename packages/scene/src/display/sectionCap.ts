import {
  BackSide,
  type Box3,
  type BufferGeometry,
  Color,
  DecrementStencilOp,
  FrontSide,
  Group,
  IncrementStencilOp,
  Mesh,
  MeshBasicMaterial,
  NotEqualStencilFunc,
  type Plane,
  PlaneGeometry,
  Vector3,
  ZeroStencilOp,
} from 'three';

import { addSrgbOutput } from '../materials/shaderExtension';
import { getClosedPrimitive } from '../objects/closedPrimitive';
import { ObjectGeometry, type ObjectPlacement } from '../objects/objectGeometry';
import { createPartMesh, type PartMesh } from './partMesh';

/** Back faces are counted first and the count stops at 0, so that the inside of a bowl is not filled. */
const STENCIL_PASSES = [
  { side: BackSide, stencilZPass: IncrementStencilOp },
  { side: FrontSide, stencilZPass: DecrementStencilOp },
];
/** The number of consecutive render orders that a cap takes. */
export const CAP_PASS_COUNT = STENCIL_PASSES.length + 1;
/** The direction that the back of a `PlaneGeometry` faces. */
const QUAD_BACK = new Vector3(0, 0, -1);

/**
 * Fills the faces that `keptPlane` cuts from closed meshes with one color. Along a ray through a cut face, the
 * kept part has more back faces than front faces; the stencil buffer counts that difference.
 */
export class SectionCap {
  readonly root = new Group();
  private readonly quad: Mesh<PlaneGeometry, MeshBasicMaterial>;
  private readonly objectMeshes: PartMesh[];
  private placements: ObjectPlacement[] = [];

  constructor(
    private readonly keptPlane: Plane,
    private readonly color: string,
    private readonly firstRenderOrder: number,
  ) {
    const material = new MeshBasicMaterial({
      color,
      stencilWrite: true,
      stencilFunc: NotEqualStencilFunc,
      // The next cap starts its count at 0.
      stencilZPass: ZeroStencilOp,
      stencilZFail: ZeroStencilOp,
    });
    this.quad = new Mesh(new PlaneGeometry(), addSrgbOutput(material));
    this.quad.renderOrder = firstRenderOrder + STENCIL_PASSES.length;
    this.objectMeshes = this.createStencilMeshes(new ObjectGeometry([]));
    for (const mesh of this.objectMeshes) mesh.visible = false;
    this.root.add(this.quad, ...this.objectMeshes);
  }

  /** Returns the meshes that add a closed `geometry` to this cap while they are in the scene. */
  createStencilMeshes(geometry: BufferGeometry): PartMesh[] {
    return STENCIL_PASSES.map((pass, passIndex) => {
      const material = new MeshBasicMaterial({
        ...pass,
        clippingPlanes: [this.keptPlane],
        colorWrite: false,
        depthWrite: false,
        depthTest: false,
        stencilWrite: true,
      });
      return createPartMesh(geometry, material, { renderOrder: this.firstRenderOrder + passIndex });
    });
  }

  /** Sets the objects that this cap fills. Their models need not be closed. */
  setPlacements(placements: ObjectPlacement[]): void {
    const isUnchanged =
      placements.length === this.placements.length &&
      placements.every((placement, index) => placement === this.placements[index]);
    if (isUnchanged) return;
    this.placements = placements;
    const geometry = new ObjectGeometry(
      placements.map((placement) => ({ ...placement, primitive: getClosedPrimitive(placement.primitive) })),
    );
    for (const mesh of this.objectMeshes) {
      mesh.geometry.dispose();
      mesh.geometry = geometry;
      mesh.visible = placements.length > 0;
    }
  }

  /** Moves the cap onto the current `keptPlane`. */
  fitToPlane(sceneBounds: Box3): void {
    this.keptPlane.projectPoint(sceneBounds.getCenter(new Vector3()), this.quad.position);
    this.quad.quaternion.setFromUnitVectors(QUAD_BACK, this.keptPlane.normal);
    this.quad.scale.setScalar(sceneBounds.min.distanceTo(sceneBounds.max));
  }

  setBrightness(brightness: number): void {
    this.quad.material.color = new Color(this.color).multiplyScalar(brightness);
  }
}
