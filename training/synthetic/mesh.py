"""Quad mesh operations: normals, grids, smoothing and Catmull-Clark subdivision."""

from dataclasses import dataclass

import numpy as np
from scipy import sparse

from synthetic.numerics import FloatArray, IntArray, normalize


@dataclass(frozen=True)
class Mesh:
    vertices: FloatArray
    quads: IntArray


@dataclass(frozen=True)
class Subdivision:
    """A fixed topology's subdivision, as one sparse matrix per level."""

    matrices: list[sparse.csr_matrix]
    quads: IntArray
    vertex_uvs: FloatArray

    def interpolate_values(self, values: FloatArray) -> FloatArray:
        """Map per-vertex `values` from the control mesh to the subdivided mesh."""
        values = values.astype(np.float32)
        for matrix in self.matrices:
            values = matrix @ values
        return values


def compute_normals(vertices: FloatArray, quads: IntArray) -> FloatArray:
    face_normals = np.cross(
        vertices[quads[:, 2]] - vertices[quads[:, 0]], vertices[quads[:, 3]] - vertices[quads[:, 1]]
    )
    sums = [np.bincount(quads.ravel(), axis.repeat(4), len(vertices)) for axis in face_normals.T]
    return normalize(np.column_stack(sums))


def build_grid_mesh(points: FloatArray) -> Mesh:
    """Connect `points`, of shape (rows, columns, 3), with quads."""
    indices = np.arange(points.shape[0] * points.shape[1]).reshape(points.shape[:2])
    corners = [indices[:-1, :-1], indices[:-1, 1:], indices[1:, 1:], indices[1:, :-1]]
    return Mesh(points.reshape(-1, 3), np.stack(corners, axis=-1).reshape(-1, 4))


def build_smoothing_matrix(quads: IntArray) -> sparse.csr_matrix:
    """Return the matrix that averages the centres of each vertex's faces."""
    incidence = _build_incidence(quads, int(quads.max()) + 1)
    return _normalize_rows(incidence.T) @ _normalize_rows(incidence)


def build_subdivision(quads: IntArray, corner_uvs: FloatArray, level_count: int) -> Subdivision:
    matrices = []
    for _ in range(level_count):
        matrix, quads = _subdivide_quads(quads)
        matrices.append(matrix)
        midpoints = (corner_uvs + np.roll(corner_uvs, -1, axis=1)) / 2
        centers = np.broadcast_to(corner_uvs.mean(axis=1, keepdims=True), corner_uvs.shape)
        corner_uvs = np.stack(
            [corner_uvs, midpoints, centers, np.roll(midpoints, 1, axis=1)], axis=2
        ).reshape(-1, 4, 2)
    vertex_uvs = np.zeros((int(quads.max()) + 1, 2), dtype=np.float32)
    vertex_uvs[quads] = corner_uvs
    return Subdivision(matrices, quads, vertex_uvs)


def _subdivide_quads(quads: IntArray) -> tuple[sparse.csr_matrix, IntArray]:
    """Apply one Catmull-Clark level. Boundary edges get no special rule: they are never seen."""
    vertex_count = int(quads.max()) + 1
    pairs = np.sort(np.stack([quads, np.roll(quads, -1, axis=1)], axis=-1), axis=-1)
    keys, face_edges = np.unique(pairs[..., 0] * vertex_count + pairs[..., 1], return_inverse=True)
    face_edges = face_edges.reshape(-1, 4)
    edge_incidence = _build_incidence(np.column_stack(np.divmod(keys, vertex_count)), vertex_count)
    face_incidence = _build_incidence(quads, vertex_count)

    face_points = face_incidence / 4
    midpoints = edge_incidence / 2
    edge_faces = _normalize_rows(_build_incidence(face_edges, len(keys)).T)
    edge_points = (midpoints + edge_faces @ face_points) / 2
    valences = np.asarray(edge_incidence.sum(axis=0)).ravel()
    vertex_points = _normalize_rows(
        _normalize_rows(face_incidence.T) @ face_points
        + 2 * _normalize_rows(edge_incidence.T) @ midpoints
        + sparse.diags(valences - 3)
    )

    edge_indices = face_edges + vertex_count
    face_indices = np.arange(len(quads)).repeat(4).reshape(-1, 4) + vertex_count + len(keys)
    children = np.stack([quads, edge_indices, face_indices, np.roll(edge_indices, 1, axis=1)], -1)
    matrix = sparse.vstack([vertex_points, edge_points, face_points], "csr", np.float32)
    return matrix, children.reshape(-1, 4)


def _build_incidence(elements: IntArray, column_count: int) -> sparse.csr_matrix:
    rows = np.arange(len(elements)).repeat(elements.shape[1])
    return sparse.csr_matrix(
        (np.ones(elements.size), (rows, elements.ravel())), shape=(len(elements), column_count)
    )


def _normalize_rows(matrix: sparse.spmatrix) -> sparse.csr_matrix:
    return sparse.csr_matrix(sparse.diags(1 / np.asarray(matrix.sum(axis=1)).ravel()) @ matrix)
