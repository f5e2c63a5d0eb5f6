"""Renders a `Scene` with Cycles, to linear radiance and occlusion-correct labels."""

from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import bpy
import numpy as np
import OpenEXR

from synthetic.blender_materials import (
    COLOR_ATTRIBUTE,
    METRES_PER_MILLIMETRE,
    add_alpha,
    create_floor_material,
    create_surface_material,
    create_world,
)
from synthetic.mesh import Mesh, build_grid_mesh
from synthetic.numerics import ByteImage, FloatArray
from synthetic.scene import (
    BACKGROUND_LABEL,
    SKIN_LABEL,
    AreaLight,
    Camera,
    Placement,
    Scene,
    Surface,
    build_look_at_basis,
)

FLOOR_RADIUS = 8000
SENSOR_WIDTH = 36


@dataclass(frozen=True)
class RenderQuality:
    sample_count: int
    bounce_count: int
    has_accurate_denoising: bool
    thread_count: int = 1


@dataclass(frozen=True)
class Render:
    radiance: FloatArray
    labels: ByteImage


def render_scene(scene: Scene, quality: RenderQuality) -> Render:
    _clear_data()
    _configure_cycles(quality)
    for surface in scene.limb_surfaces:
        mesh = _create_surface_mesh(surface)
        is_nail = surface.label not in (BACKGROUND_LABEL, SKIN_LABEL)
        for copy_index, placement in enumerate(scene.placements):
            label_offset = len(scene.limb.plates) * copy_index if is_nail else 0
            _add_object(mesh, placement).pass_index = surface.label + label_offset
    for surface in scene.props:
        _add_object(_create_surface_mesh(surface), Placement())

    sides = (-FLOOR_RADIUS, FLOOR_RADIUS)
    corners = np.array([[(x, y, scene.floor.height) for x in sides] for y in sides], dtype=float)
    floor_mesh = _create_mesh(build_grid_mesh(corners), create_floor_material(scene.floor))
    _add_object(floor_mesh, Placement())
    for light in scene.lights:
        _add_light(light)
    _add_camera(scene.camera)
    bpy.context.scene.world = create_world(scene.environment)

    bpy.ops.render.render()
    with TemporaryDirectory() as directory:
        path = Path(directory) / "render.exr"
        bpy.data.images["Render Result"].save_render(str(path))
        channels = _read_channels(path)
    return Render(
        radiance=np.dstack([channels[f"Combined.{name}"] for name in "RGB"]),
        labels=np.rint(channels["Object Index.X"]).astype(np.uint8),
    )


def _clear_data() -> None:
    data = bpy.data
    collections = (
        data.objects,
        data.meshes,
        data.materials,
        data.lights,
        data.cameras,
        data.worlds,
    )
    images = [image for image in data.images if image.type != "RENDER_RESULT"]
    data.batch_remove([*images, *(item for collection in collections for item in collection)])


def _configure_cycles(quality: RenderQuality) -> None:
    render, cycles = bpy.context.scene.render, bpy.context.scene.cycles
    render.engine = "CYCLES"
    render.threads_mode = "FIXED"
    render.threads = quality.thread_count
    render.image_settings.media_type = "MULTI_LAYER_IMAGE"
    render.image_settings.color_depth = "32"
    render.image_settings.exr_codec = "NONE"
    render.image_settings.use_exr_interleave = True
    cycles.samples = quality.sample_count
    cycles.use_adaptive_sampling = False
    cycles.use_light_tree = False
    cycles.max_bounces = quality.bounce_count
    cycles.caustics_reflective = cycles.caustics_refractive = False
    cycles.sample_clamp_indirect = 3
    cycles.filter_width = 1.2
    cycles.use_denoising = True
    cycles.denoising_prefilter = "NONE" if quality.has_accurate_denoising else "FAST"
    cycles.denoising_quality = "HIGH" if quality.has_accurate_denoising else "FAST"
    bpy.context.view_layer.use_pass_object_index = True


def _create_mesh(source: Mesh, material: Any) -> Any:
    mesh = bpy.data.meshes.new("mesh")
    mesh.vertices.add(len(source.vertices))
    positions = (source.vertices * METRES_PER_MILLIMETRE).astype(np.float32)
    mesh.attributes["position"].data.foreach_set("vector", positions.ravel())
    mesh.loops.add(source.quads.size)
    mesh.loops.foreach_set("vertex_index", source.quads.astype(np.int32).ravel())
    mesh.polygons.add(len(source.quads))
    mesh.polygons.foreach_set("loop_start", np.arange(0, source.quads.size, 4, dtype=np.int32))
    mesh.update(calc_edges=True)
    mesh.materials.append(material)
    return mesh


def _create_surface_mesh(surface: Surface) -> Any:
    mesh = _create_mesh(surface.mesh, create_surface_material(surface.material))
    colors = np.broadcast_to(surface.colors, surface.mesh.vertices.shape)
    attribute = mesh.color_attributes.new(COLOR_ATTRIBUTE, "FLOAT_COLOR", "POINT")
    attribute.data.foreach_set("color", add_alpha(colors))
    return mesh


def _add_object(data: Any, placement: Placement) -> Any:
    matrix = np.eye(4)
    matrix[:3, :3] = placement.matrix
    matrix[:3, 3] = placement.offset * METRES_PER_MILLIMETRE
    instance = bpy.data.objects.new("object", data)
    instance.matrix_world = matrix.T.tolist()  # Blender reads nested lists in column order.
    bpy.context.scene.collection.objects.link(instance)
    return instance


def _add_light(settings: AreaLight) -> None:
    light = bpy.data.lights.new("light", "AREA")
    light.shape = "RECTANGLE"
    light.size, light.size_y = (side * METRES_PER_MILLIMETRE for side in settings.size)
    distance = np.linalg.norm(settings.position - settings.target) * METRES_PER_MILLIMETRE
    light.energy = settings.intensity * (np.pi * distance) ** 2
    light.color = settings.color
    basis = build_look_at_basis(settings.position, settings.target, np.array([0.01, 1, 0]))
    _add_object(light, Placement(basis, settings.position)).visible_camera = False


def _add_camera(settings: Camera) -> None:
    camera = bpy.data.cameras.new("camera")
    camera.sensor_fit = "HORIZONTAL"
    camera.sensor_width = SENSOR_WIDTH
    camera.lens = settings.focal_length * SENSOR_WIDTH / settings.width
    camera.clip_start = 0.02
    scene = bpy.context.scene
    scene.camera = _add_object(camera, Placement(settings.basis, settings.position))
    scene.render.resolution_x, scene.render.resolution_y = settings.width, settings.height


def _read_channels(path: Path) -> dict[str, FloatArray]:
    """Return a multilayer OpenEXR file's channels by name, without the view layer prefix."""
    with OpenEXR.File(str(path), separate_channels=True) as file:
        return {name.partition(".")[2]: item.pixels for name, item in file.channels().items()}
