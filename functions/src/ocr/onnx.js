import { InferenceSession, Tensor } from 'onnxruntime-node';

// ONNX Runtime reads this when its first session is created.
process.env.ORT_DISABLE_TELEMETRY = '1';

const THREAD_COUNT = 2;

/** Loads a PaddleOCR model as a function from an RGB image to its output tensor. */
export async function loadPaddleModel(modelPath) {
  const session = await InferenceSession.create(modelPath, {
    intraOpNumThreads: THREAD_COUNT,
    // Input sizes vary, so an arena would only grow.
    enableCpuMemArena: false,
    // A spinning thread would take the CPU from Tesseract.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
    logSeverityLevel: 3,
  });

  return async function runModel({ data, width, height }) {
    // The models take planar BGR values from -1 to 1.
    const pixelCount = width * height;
    const planes = new Float32Array(pixelCount * 3);
    for (let index = 0; index < pixelCount; index++) {
      for (let channel = 0; channel < 3; channel++) {
        planes[(2 - channel) * pixelCount + index] =
          data[index * 3 + channel] / 127.5 - 1;
      }
    }
    const outputs = await session.run({
      [session.inputNames[0]]: new Tensor(planes, [1, 3, height, width]),
    });
    return outputs[session.outputNames[0]];
  };
}
