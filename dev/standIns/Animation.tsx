import lottie from 'lottie-web';
import { useEffect, useRef } from 'react';

import type { AnimationProps } from '../../src/platform/views';

export function Animation({ source, size, isPlaying }: AnimationProps) {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (!containerRef.current) return;
    const animation = lottie.loadAnimation({
      container: containerRef.current,
      animationData: structuredClone(source),
      autoplay: isPlaying,
      loop: false,
    });
    if (!isPlaying) animation.goToAndStop(source.op - 1, true);
    return () => animation.destroy();
  }, [source, isPlaying]);

  return <div ref={containerRef} style={{ width: size, height: size }} />;
}
