import { useEffect, useState } from 'react';

/** Fills the window, and the whole screen too where the browser allows it. Escape leaves both. */
export function useFullScreen(): [boolean, (on: boolean) => void] {
  const [on, setOn] = useState(false);

  useEffect(() => {
    if (!on) return;
    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('keydown', ({ key }) => key === 'Escape' && setOn(false), { signal });
    document.addEventListener('fullscreenchange', () => document.fullscreenElement || setOn(false), { signal });
    if (document.fullscreenEnabled) document.documentElement.requestFullscreen().catch(() => undefined);
    return () => {
      listening.abort();
      if (document.fullscreenElement) void document.exitFullscreen();
    };
  }, [on]);

  return [on, setOn];
}
