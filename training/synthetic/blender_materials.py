"""Cycles node trees for surfaces, the floor and the environment."""

from pathlib import Path
from typing import Any

import bpy
import numpy as np

from synthetic.numerics import FloatArray
from synthetic.scene import Environment, Floor, Material
from synthetic.textures import MICRORELIEF_TILE_SIZE, draw_microrelief

METRES_PER_MILLIMETRE = 0.001
COLOR_ATTRIBUTE = "albedo"


def create_surface_material(settings: Material) -> Any:
    material, tree, shader = _create_principled_material(settings)
    albedo = _add_node(tree, "VertexColor", layer_name=COLOR_ATTRIBUTE).outputs["Color"]
    if settings.has_skin_detail:
        albedo = _add_skin_detail(tree, shader, albedo, settings.roughness)
    tree.links.new(albedo, shader.inputs["Base Color"])
    return material


def create_floor_material(floor: Floor) -> Any:
    material, tree, shader = _create_principled_material(Material(floor.roughness, specular=0.3))
    texture = _add_node(tree, "TexImage", image=_create_image(floor.texture), extension="MIRROR")
    _map_texture(tree, texture, "Object", floor.tile_size * METRES_PER_MILLIMETRE, floor.rotation)
    tree.links.new(texture.outputs["Color"], shader.inputs["Base Color"])
    return material


def create_world(environment: Environment) -> Any:
    world = bpy.data.worlds.new("world")
    world.cycles.sampling_method = "MANUAL"
    world.cycles.sample_map_resolution = 128
    tree = world.node_tree
    background = tree.nodes["Background"]
    background.inputs["Color"].default_value = (1, 1, 1, 1)
    background.inputs["Strength"].default_value = environment.strength
    if environment.map_name is not None:
        directory = Path(bpy.utils.system_resource("DATAFILES", path="studiolights/world"))
        image = bpy.data.images.load(str(directory / f"{environment.map_name}.exr"))
        texture = _add_node(tree, "TexEnvironment", image=image)
        _map_texture(tree, texture, "Generated", 1, environment.rotation)
        tree.links.new(texture.outputs["Color"], background.inputs["Color"])
    return world


def add_alpha(colors: FloatArray) -> FloatArray:
    """Return RGB `colors` as the flat float32 RGBA buffer that `foreach_set` takes."""
    rgba = np.ones((*colors.shape[:-1], 4), dtype=np.float32)
    rgba[..., :3] = colors
    return rgba.ravel()


def _create_principled_material(settings: Material) -> tuple[Any, Any, Any]:
    material = bpy.data.materials.new("surface")
    shader = material.node_tree.nodes["Principled BSDF"]
    shader.distribution = "GGX"
    shader.inputs["Roughness"].default_value = settings.roughness
    shader.inputs["Specular IOR Level"].default_value = settings.specular
    shader.inputs["Metallic"].default_value = settings.metallic
    return material, material.node_tree, shader


def _add_skin_detail(tree: Any, shader: Any, albedo: Any, roughness: float) -> Any:
    """Add subsurface scattering and microrelief; return `albedo` darkened in the grooves."""
    shader.subsurface_method = "BURLEY"
    shader.inputs["Subsurface Weight"].default_value = 1
    shader.inputs["Subsurface Radius"].default_value = (2.4, 1.0, 0.65)
    shader.inputs["Subsurface Scale"].default_value = METRES_PER_MILLIMETRE

    image = _create_image(draw_microrelief()[..., None])
    texture = _add_node(tree, "TexImage", image=image, projection="BOX", projection_blend=0.3)
    _map_texture(tree, texture, "Object", MICRORELIEF_TILE_SIZE * METRES_PER_MILLIMETRE, 0)
    height = texture.outputs["Color"]
    bump = _add_node(tree, "Bump")
    bump.inputs["Distance"].default_value = 0.045 * METRES_PER_MILLIMETRE
    tree.links.new(height, bump.inputs["Height"])
    tree.links.new(bump.outputs["Normal"], shader.inputs["Normal"])

    roughness_range = _add_node(tree, "MapRange")
    roughness_range.inputs["To Min"].default_value = roughness + 0.15
    roughness_range.inputs["To Max"].default_value = roughness - 0.05
    tree.links.new(height, roughness_range.inputs["Value"])
    tree.links.new(roughness_range.outputs["Result"], shader.inputs["Roughness"])

    tint = _add_node(tree, "MixRGB")
    tint.inputs["Color1"].default_value = (0.88, 0.82, 0.8, 1)
    tint.inputs["Color2"].default_value = (1.05, 1.07, 1.08, 1)
    tree.links.new(height, tint.inputs["Fac"])
    product = _add_node(tree, "VectorMath", operation="MULTIPLY")
    tree.links.new(albedo, product.inputs[0])
    tree.links.new(tint.outputs["Color"], product.inputs[1])
    return product.outputs["Vector"]


def _add_node(tree: Any, node_type: str, **properties: object) -> Any:
    node = tree.nodes.new(f"ShaderNode{node_type}")
    for name, value in properties.items():
        setattr(node, name, value)
    return node


def _map_texture(tree: Any, texture: Any, space: str, size: float, rotation: float) -> None:
    mapping = _add_node(tree, "Mapping")
    mapping.inputs["Scale"].default_value = (1 / size,) * 3
    mapping.inputs["Rotation"].default_value = (0, 0, np.radians(rotation))
    tree.links.new(_add_node(tree, "TexCoord").outputs[space], mapping.inputs["Vector"])
    tree.links.new(mapping.outputs["Vector"], texture.inputs["Vector"])


def _create_image(colors: FloatArray) -> Any:
    image = bpy.data.images.new("texture", colors.shape[1], colors.shape[0], float_buffer=True)
    image.pixels.foreach_set(add_alpha(colors))
    return image
