import { onlineManager } from '@tanstack/react-query';

import { RECONNECT_INTERVAL_MS } from '../../constants/timing';
import type { Connectivity } from '../../services/DeviceServices';

/** Keeps `onlineManager` offline while the device has no connection or the server is unreachable. */
export class ConnectionMonitor {
  private isDeviceConnected = true;
  private probeTimer: ReturnType<typeof setInterval> | null = null;
  private unsubscribe: (() => void) | null = null;

  constructor(
    private readonly connectivity: Connectivity,
    private readonly checkServerHealth: () => Promise<void>,
  ) {}

  startMonitoring(): void {
    this.unsubscribe = this.connectivity.subscribe(isConnected => {
      this.isDeviceConnected = isConnected;
      // A failure on the previous network says nothing about this one.
      this.stopProbing();
    });
  }

  stopMonitoring(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.stopProbing();
  }

  /** Goes offline until a health check succeeds. */
  reportServerUnreachable(): void {
    if (this.unsubscribe && this.probeTimer === null) {
      this.probeTimer = setInterval(
        () => void this.probeServer(),
        RECONNECT_INTERVAL_MS,
      );
      onlineManager.setOnline(false);
    }
  }

  private async probeServer(): Promise<void> {
    const [result] = await Promise.allSettled([this.checkServerHealth()]);
    if (result.status === 'fulfilled') {
      this.stopProbing();
    }
  }

  private stopProbing(): void {
    if (this.probeTimer !== null) {
      clearInterval(this.probeTimer);
      this.probeTimer = null;
    }
    onlineManager.setOnline(this.isDeviceConnected);
  }
}
