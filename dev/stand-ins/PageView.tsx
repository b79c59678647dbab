import { useState } from 'react';
import { View } from 'react-native';

/** A frame ignores the page's viewport tag, so it is laid out at full size and scaled down. */
export function PageView({ html, width }: { html: string; width: number }) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const scale = room.width / width;
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={(event) => setRoom(event.nativeEvent.layout)}
    >
      {scale > 0 && (
        <iframe
          title="Preview"
          srcDoc={html}
          style={{
            position: 'absolute',
            width,
            height: room.height / scale,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}
