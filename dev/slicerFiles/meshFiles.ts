// Generates mesh files for tests and benchmarks.
import { strToU8, zipSync } from 'fflate';
import type { Vector3 } from '@/domain/mesh/mesh';

interface IndexedMesh {
  vertices: Vector3[];
  triangles: Vector3[];
}

/** A closed prism over the counterclockwise convex `outline`, with `4 * outline.length - 4` triangles. */
function createPrism(outline: readonly [number, number][], height: number): IndexedMesh {
  const count = outline.length;
  const vertices = [0, height].flatMap(z => outline.map(([x, y]): Vector3 => [x, y, z]));
  const triangles: Vector3[] = [];
  for (let index = 0; index < count; index += 1) {
    const next = (index + 1) % count;
    triangles.push([index, next, count + next], [index, count + next, count + index]);
    if (index > 0 && next > 0) {
      triangles.push([0, next, index], [count, count + index, count + next]);
    }
  }
  return { vertices, triangles };
}

export function createBox(width: number, depth = width, height = width): IndexedMesh {
  return createPrism(
    [
      [0, 0],
      [width, 0],
      [width, depth],
      [0, depth],
    ],
    height,
  );
}

export function createCylinder(radius: number, height: number, segmentCount: number): IndexedMesh {
  const outline = Array.from({ length: segmentCount }, (_, index): [number, number] => {
    const angle = (2 * Math.PI * index) / segmentCount;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
  return createPrism(outline, height);
}

function listCorners({ vertices }: IndexedMesh, triangle: Vector3): Vector3[] {
  return triangle.map(index => vertices[index] as Vector3);
}

export function buildBinaryStl(mesh: IndexedMesh, header = ''): Uint8Array {
  const bytes = new Uint8Array(84 + 50 * mesh.triangles.length);
  const view = new DataView(bytes.buffer);
  bytes.set(strToU8(header));
  view.setUint32(80, mesh.triangles.length, true);
  mesh.triangles.forEach((triangle, triangleIndex) => {
    const offset = 84 + 50 * triangleIndex + 12;
    const values = listCorners(mesh, triangle).flat();
    values.forEach((value, index) => view.setFloat32(offset + 4 * index, value, true));
  });
  return bytes;
}

export function buildAsciiStl(mesh: IndexedMesh): string {
  const facets = mesh.triangles.map(triangle => {
    const vertexLines = listCorners(mesh, triangle).map(
      corner => `  vertex ${corner.map(value => value.toExponential(6)).join(' ')}\n`,
    );
    return `facet normal 0 0 0\n outer loop\n${vertexLines.join('')} endloop\nendfacet\n`;
  });
  return `solid part\n${facets.join('')}endsolid part\n`;
}

export function buildMeshObjectXml(id: number, { vertices, triangles }: IndexedMesh): string {
  const vertexTags = vertices.map(
    ([x, y, z]) => `<vertex x="${x.toFixed(6)}" y="${y.toFixed(6)}" z="${z.toFixed(6)}"/>\n`,
  );
  const triangleTags = triangles.map(([a, b, c]) => `<triangle v1="${a}" v2="${b}" v3="${c}"/>\n`);
  return `<object id="${id}" type="model"><mesh>
    <vertices>${vertexTags.join('')}</vertices>
    <triangles>${triangleTags.join('')}</triangles>
  </mesh></object>`;
}

export function buildModelXml(resources: string, build: string, unit = 'millimeter'): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<model unit="${unit}" xmlns="http://schemas.microsoft.com/3dmanufacturing/core/2015/02">
  <resources>${resources}</resources>
  <build>${build}</build>
</model>`;
}

export function buildZip(
  entries: Record<string, string | Uint8Array>,
  level: 0 | 1 = 1,
): Uint8Array {
  const encodedEntries = Object.entries(entries).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(encodedEntries), { level, mtime: new Date(2025, 0, 1) });
}

export function build3mf(mesh: IndexedMesh): Uint8Array {
  const model = buildModelXml(buildMeshObjectXml(1, mesh), '<item objectid="1"/>');
  return buildZip({ '3D/3dmodel.model': model });
}
