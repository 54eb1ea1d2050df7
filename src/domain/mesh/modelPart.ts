import { assertObjectCount, createDamagedFileError } from '../formats/limits';
import { getAttribute } from '../formats/xml';
import { parseTransform, type Transform } from './transform';
import { TripleBuffer } from './tripleBuffer';

const MILLIMETERS_PER_UNIT = new Map([
  ['micron', 0.001],
  ['millimeter', 1],
  ['centimeter', 10],
  ['inch', 25.4],
  ['foot', 304.8],
  ['meter', 1000],
]);

/** A build item or a component. */
export interface ObjectReference {
  objectId: string;
  /** The zip path of the model part that defines the object. */
  partPath: string;
  transform: Transform;
  isPrintable: boolean;
}

interface ModelObject {
  vertices: TripleBuffer;
  triangles: TripleBuffer;
  components: ObjectReference[];
}

// `pattern` matches the spelling that nearly all exporters use, in one step instead of three.
const VERTEX = {
  attributes: ['x', 'y', 'z'],
  pattern: /^vertex x="([^"]*)" y="([^"]*)" z="([^"]*)"/,
} as const;
const TRIANGLE = {
  attributes: ['v1', 'v2', 'v3'],
  pattern: /^triangle v1="([^"]*)" v2="([^"]*)" v3="([^"]*)"/,
} as const;

function parseTriple(
  source: string,
  tag: typeof VERTEX | typeof TRIANGLE,
  target: TripleBuffer,
): void {
  const match = tag.pattern.exec(source);
  target.addTriple(
    Number(match?.[1] ?? getAttribute(source, tag.attributes[0])),
    Number(match?.[2] ?? getAttribute(source, tag.attributes[1])),
    Number(match?.[3] ?? getAttribute(source, tag.attributes[2])),
  );
}

/** One `.model` entry of a 3MF package, built up from its XML tags. */
export class ModelPart {
  readonly objects = new Map<string, ModelObject>();
  readonly buildItems: ObjectReference[] = [];
  millimetersPerUnit = 1;
  triangleCount = 0;
  vertexCount = 0;
  private referenceCount = 0;
  private openObject: ModelObject | null = null;

  constructor(private readonly path: string) {}

  handleTag(name: string, source: string): void {
    if (name === 'object') {
      this.openObject = {
        vertices: new TripleBuffer(),
        triangles: new TripleBuffer(),
        components: [],
      };
      this.objects.set(getAttribute(source, 'id') ?? '', this.openObject);
      assertObjectCount(this.objects.size);
    } else if (name === 'item') {
      this.buildItems.push(this.parseReference(source));
    } else if (name === 'model') {
      this.setUnit(getAttribute(source, 'unit') ?? 'millimeter');
    } else if (this.openObject) {
      this.handleObjectTag(this.openObject, name, source);
    }
  }

  private handleObjectTag(object: ModelObject, name: string, source: string): void {
    if (name === 'triangle') {
      parseTriple(source, TRIANGLE, object.triangles);
      this.triangleCount += 1;
    } else if (name === 'vertex') {
      parseTriple(source, VERTEX, object.vertices);
      this.vertexCount += 1;
    } else if (name === 'component') {
      object.components.push(this.parseReference(source));
    } else if (name === '/object') {
      this.openObject = null;
    }
  }

  private setUnit(unit: string): void {
    const millimetersPerUnit = MILLIMETERS_PER_UNIT.get(unit.toLowerCase());
    if (millimetersPerUnit === undefined) {
      throw createDamagedFileError();
    }
    this.millimetersPerUnit = millimetersPerUnit;
  }

  private parseReference(source: string): ObjectReference {
    this.referenceCount += 1;
    assertObjectCount(this.referenceCount);
    return {
      objectId: getAttribute(source, 'objectid') ?? '',
      partPath: getAttribute(source, 'path') ?? this.path,
      transform: parseTransform(getAttribute(source, 'transform')),
      isPrintable: getAttribute(source, 'printable') !== '0',
    };
  }
}
