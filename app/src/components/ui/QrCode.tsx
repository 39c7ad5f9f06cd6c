import type { ReactNode } from 'react';
import { View } from 'react-native';
import { encode } from 'uqr';

const LARGEST = 260;

/** Always dark on white, with the margin that scanners need. Each run of dark squares is one view. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const square = Math.floor(LARGEST / size);
  const runs = data.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(({ index, 0: run }) => ({
      top: y * square,
      left: index * square,
      width: run.length * square,
    })),
  );
  return (
    <View
      role="img"
      aria-label={label}
      style={{ width: size * square, height: size * square, alignSelf: 'center', backgroundColor: 'white' }}
    >
      {runs.map((run) => (
        <View
          key={`${run.top} ${run.left}`}
          style={{ ...run, position: 'absolute', height: square, backgroundColor: 'black' }}
        />
      ))}
    </View>
  );
}
