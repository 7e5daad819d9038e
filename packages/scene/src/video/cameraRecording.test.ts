import { resampleRecording } from './cameraRecording';

function buildSample(time, x, heading = 0) {
  return { time, mode: 'fly', pose: { position: [x, 0, 0], heading, pitch: 0, fieldOfView: 60, near: 1 } };
}

describe('resampleRecording', () => {
  it('interpolates irregular samples at 25 frames a second', () => {
    const frames = resampleRecording([buildSample(10, 0), buildSample(10.01, 1), buildSample(10.16, 16)]);

    expect(frames.map(({ pose }) => pose.position[0])).toEqual([0, 4, 8, 12].map((x) => expect.closeTo(x)));
  });

  it('turns the shorter way across 0°', () => {
    expect(resampleRecording([buildSample(0, 0, 350), buildSample(0.08, 0, 10)])[1].pose.heading).toBeCloseTo(
      360,
    );
  });

  it('does not interpolate across the end of an elevator ride', () => {
    const arrival = buildSample(0.08, 3);
    const frames = resampleRecording([{ ...buildSample(0, 0), isRidingElevator: true }, arrival]);

    expect(frames[1].pose).toEqual(arrival.pose);
  });

  it('ends after 60 seconds', () => {
    expect(resampleRecording([buildSample(0, 0), buildSample(75, 1)])).toHaveLength(1500);
  });

  it('returns one frame for a recording without duration', () => {
    expect(resampleRecording([buildSample(3, 7)])).toEqual([buildSample(3, 7)]);
  });
});
