import { MAX_POINTS_PER_REQUEST, type NamedGathering } from "@stomp/contract/live/schemas";
import { livePointsAfter } from "@stomp/rules/live/liveTrack";
import { POINT_EVERY_MS } from "@stomp/rules/live/timing";
import { createStore } from "zustand";
import { failureOf } from "../../data/failure";
import { defineLocalValue } from "../../data/localValues";
import { listOutbox, OUTBOX, queueUpload } from "../../data/outbox";
import { perSession, type Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import { isUnderWay } from "../recording/progress";
import { recorderOf } from "../recording/recorder";

/** The outbox's kind for the end of a share, which must reach the server even after a finish offline. */
export const SHARE_END = "liveShareEnd";

/** Without a gathering, it goes to friends. */
export type OwnShare = { activityId: string; gathering: NamedGathering | null };

const storedShare = defineLocalValue<OwnShare | null>("liveShare", null);

type SenderState = { share: OwnShare | null; isInterrupted: boolean };

/** The recorder drives it, with no screen or timer, so it also sends from a locked phone. */
class LiveSender {
  readonly state = createStore<SenderState>(() => ({ share: null, isInterrupted: false }));
  /** Lost in a restart, after which the server's first reply says where to go on. */
  private sentUntilMs = 0;
  private retryAtMs = 0;
  private isSending = false;

  constructor(private readonly session: Session) {}

  async restore(): Promise<Unsubscribe> {
    this.state.setState({ share: await storedShare.read(this.session.db) });
    this.keepUp();
    return recorderOf(this.session).follow(() => this.keepUp());
  }

  async start(gathering: NamedGathering | null): Promise<void> {
    const { progress } = recorderOf(this.session).state.getState();
    if (!progress) return;
    const { activityId: id, sport } = progress;
    const { api, db, sync } = this.session;
    // The end of an earlier share of this activity would otherwise arrive later and end this one.
    if ((await listOutbox(db)).some(({ kind }) => kind === SHARE_END)) await sync.run();
    const phoneNowMs = Math.round(this.nowMs());
    await api.live.start({ id, sport, audience: gathering ?? { kind: "friends" }, phoneNowMs });

    const share = { activityId: id, gathering };
    await db.transaction((sql) => storedShare.write(sql, share));
    this.sentUntilMs = 0;
    this.state.setState({ share, isInterrupted: false });
    this.keepUp();
  }

  async stop(): Promise<void> {
    const { share } = this.state.getState();
    if (!share) return;
    this.state.setState({ share: null });
    await this.session.write([OUTBOX], async (sql) => {
      await storedShare.write(sql, null);
      await queueUpload(sql, { kind: SHARE_END, id: share.activityId }, this.nowMs());
    });
  }

  private keepUp(): void {
    const { share } = this.state.getState();
    const { progress } = recorderOf(this.session).state.getState();
    if (!share || !progress) return;
    if (progress.activityId !== share.activityId || !isUnderWay(progress)) return this.end();
    if (this.isSending || this.nowMs() < this.retryAtMs) return;

    this.isSending = true;
    this.sendDuePoints(share)
      .catch((error) => this.isSharing(share) && this.handleFailure(error))
      .finally(() => (this.isSending = false));
  }

  private async sendDuePoints(share: OwnShare): Promise<void> {
    while (this.isSharing(share)) {
      const path = recorderOf(this.session).state.getState().recording?.analyser.path ?? [];
      const points = livePointsAfter(path, this.sentUntilMs).slice(0, MAX_POINTS_PER_REQUEST);
      if (points.length === 0) return;
      const reply = await this.session.api.live.addPoints({ id: share.activityId, points });
      if (!this.isSharing(share)) return;
      this.sentUntilMs = reply.receivedUntilMs;
      this.state.setState({ isInterrupted: false });
    }
  }

  private handleFailure(error: unknown): void {
    if (failureOf(error).kind === "refused") return this.end();
    this.retryAtMs = this.nowMs() + POINT_EVERY_MS;
    this.state.setState({ isInterrupted: true });
  }

  private end(): void {
    // On a full disk nothing more is sent either, and the share expires on the server.
    this.stop().catch(() => {});
  }

  private isSharing(share: OwnShare): boolean {
    return this.state.getState().share === share;
  }

  private nowMs(): number {
    return this.session.device.clock.nowMs();
  }
}

export const liveSenderOf = perSession((session) => new LiveSender(session));
