"""Export of PyTorch modules to TFLite files, and inference on those files."""

from collections.abc import Mapping, Sequence
from pathlib import Path
from typing import Any

import litert_torch
import numpy as np
from ai_edge_litert import schema_py_generated as schema
from ai_edge_litert.interpreter import Interpreter
from ai_edge_litert.tools import flatbuffer_utils
from numpy.typing import NDArray
from torch import Tensor, nn

WEIGHTED_OPERATORS = {
    schema.BuiltinOperator.BATCH_MATMUL,
    schema.BuiltinOperator.CONV_2D,
    schema.BuiltinOperator.DEPTHWISE_CONV_2D,
    schema.BuiltinOperator.FULLY_CONNECTED,
    schema.BuiltinOperator.TRANSPOSE_CONV,
}


def export_tflite(
    module: nn.Module, inputs: Mapping[str, Tensor], output_names: Sequence[str], path: Path
) -> None:
    """Write `module` to `path` with static shapes, float16 weights and float32 arithmetic.

    `inputs` maps names to example tensors, in the order of `forward`'s parameters.
    `output_names` follows the order of the tuple that `forward` returns.
    """
    converted = litert_torch.convert(module.eval(), tuple(inputs.values()))
    model = flatbuffer_utils.read_model_from_bytearray(bytearray(converted.model_content()))
    (graph,) = model.subgraphs
    (signature,) = model.signatureDefs
    _store_constants_as_float16(model, graph)
    for index, tensor in enumerate(graph.tensors):
        tensor.name = f"tensor_{index}"
    graph.inputs = _rename_tensors(graph, signature.inputs, list(inputs))
    graph.outputs = _rename_tensors(graph, signature.outputs, output_names)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(flatbuffer_utils.convert_object_to_bytearray(model))


def _rename_tensors(graph: Any, entries: Sequence[Any], names: Sequence[str]) -> list[int]:
    """Name signature entries and their tensors; return the tensor indices in `names` order.

    The converter may reorder entries, but names each after its position: `args_0`, `output_1`.
    """
    ordered_entries = sorted(entries, key=lambda entry: int(entry.name.split(b"_")[-1]))
    for entry, name in zip(ordered_entries, names, strict=True):
        entry.name = graph.tensors[entry.tensorIndex].name = name
    return [entry.tensorIndex for entry in ordered_entries]


def _select_float16_constants(model: Any, graph: Any) -> dict[int, Any]:
    """Return, by index, the constant inputs of convolutions and matrix products.

    Biases are included: LiteRT 1.4 runs a layer without XNNPACK, at about half the speed, when
    its kernel and bias are stored with different types.
    """
    return {
        int(index): graph.tensors[index]
        for operator in graph.operators
        if model.operatorCodes[operator.opcodeIndex].builtinCode in WEIGHTED_OPERATORS
        for index in operator.inputs
        if index >= 0
        and graph.tensors[index].type == schema.TensorType.FLOAT32
        and model.buffers[graph.tensors[index].buffer].data is not None
    }


def _store_constants_as_float16(model: Any, graph: Any) -> None:
    """Replace each weight with a float16 constant and a DEQUANTIZE operator."""
    operator_code = schema.OperatorCodeT()
    operator_code.builtinCode = schema.BuiltinOperator.DEQUANTIZE
    operator_code.deprecatedBuiltinCode = schema.BuiltinOperator.DEQUANTIZE
    operator_code.version = 3
    model.operatorCodes.append(operator_code)

    constants = _select_float16_constants(model, graph)
    for buffer_index in {tensor.buffer for tensor in constants.values()}:
        buffer = model.buffers[buffer_index]
        with np.errstate(over="raise"):
            buffer.data = np.frombuffer(buffer.data, np.float32).astype(np.float16).view(np.uint8)
    for index, tensor in constants.items():
        stored_tensor = schema.TensorT()
        stored_tensor.type = schema.TensorType.FLOAT16
        stored_tensor.shape = tensor.shape
        stored_tensor.buffer, tensor.buffer = tensor.buffer, 0
        operator = schema.OperatorT()
        operator.opcodeIndex = len(model.operatorCodes) - 1
        operator.inputs, operator.outputs = [len(graph.tensors)], [index]
        graph.tensors.append(stored_tensor)
        graph.operators.insert(0, operator)


class TfliteModel:
    """Runs a TFLite file on one thread and addresses tensors by name, as the app does."""

    def __init__(self, path: Path) -> None:
        self._interpreter = Interpreter(model_path=str(path), num_threads=1)
        self._interpreter.allocate_tensors()

    def run(self, inputs: Mapping[str, NDArray[Any]]) -> dict[str, NDArray[Any]]:
        for detail in self._interpreter.get_input_details():
            self._interpreter.set_tensor(detail["index"], inputs[detail["name"]])
        self._interpreter.invoke()
        return {
            detail["name"]: self._interpreter.get_tensor(detail["index"])
            for detail in self._interpreter.get_output_details()
        }
