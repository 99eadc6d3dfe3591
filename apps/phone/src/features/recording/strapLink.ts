import { createStore } from "zustand";
import { defineLocalValue } from "../../data/localValues";
import { perSession, type Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import type { Strap } from "../../device/recording";

const READING_FRESH_FOR_MS = 10_000;
const RETRY_AFTER_MS = 3000;

/** A strap's id means something only on the phone that found it, so this is not a preference. */
const storedStrap = defineLocalValue<Strap | null>("heartRateStrap", null);

type LinkState = { strap: Strap | null; reading: { bpm: number; atMs: number } | null };

/** The paired strap. It is connected only while it is in use, which spares both batteries. */
class StrapLink {
  readonly state = createStore<LinkState>(() => ({ strap: null, reading: null }));
  private wristReading: LinkState["reading"] = null;
  private userCount = 0;
  private disconnect: Unsubscribe | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly session: Session) {}

  async restore(): Promise<void> {
    this.state.setState({ strap: await storedStrap.read(this.session.db) });
  }

  async pair(strap: Strap | null): Promise<void> {
    await this.session.db.transaction((sql) => storedStrap.write(sql, strap));
    this.state.setState({ strap, reading: null });
    this.reconnect();
  }

  keepConnected(): Unsubscribe {
    this.userCount++;
    if (this.userCount === 1) this.reconnect();
    return () => {
      this.userCount--;
      if (this.userCount === 0) this.hangUp();
    };
  }

  /** A watch counts only while no strap gives a reading. */
  hearWrist(bpm: number): void {
    this.wristReading = { bpm, atMs: this.session.device.clock.nowMs() };
  }

  heartRateAt(atMs: number): number | null {
    const fresh = [this.state.getState().reading, this.wristReading].find(
      (reading) => reading && Math.abs(atMs - reading.atMs) <= READING_FRESH_FOR_MS,
    );
    return fresh?.bpm ?? null;
  }

  private reconnect(): void {
    this.hangUp();
    const { strap } = this.state.getState();
    if (!strap || this.userCount === 0) return;

    const { straps, clock } = this.session.device;
    let hasWorked = false;
    const disconnect = straps.connect(strap.id, {
      onHeartRate: (bpm) => {
        hasWorked = true;
        this.state.setState({ reading: { bpm, atMs: clock.nowMs() } });
      },
      onLost: () => {
        if (this.disconnect !== disconnect) return;
        // At once, because timers stand still on a locked Android phone.
        if (hasWorked) return this.reconnect();
        this.hangUp();
        this.retryTimer = setTimeout(() => this.reconnect(), RETRY_AFTER_MS);
      },
    });
    this.disconnect = disconnect;
  }

  private hangUp(): void {
    clearTimeout(this.retryTimer);
    this.disconnect?.();
    this.disconnect = null;
  }
}

export const strapLinkOf = perSession((session) => new StrapLink(session));
