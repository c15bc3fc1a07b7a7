export interface CalendarInfo {
  id: string;
  title: string;
  color: string;
  account: string;
  writable: boolean;
  /** Android cannot search a hidden calendar. */
  visible: boolean;
  /** Android keeps no events of a calendar that is not synced. */
  synced: boolean;
}

export interface Alarm {
  /** Minutes from the start; negative is before it. */
  relativeOffset?: number;
}

export interface EventContent {
  title: string;
  from: number;
  to: number;
  allDay: boolean;
  free: boolean;
  notes: string;
  location?: string;
  alarms: Alarm[];
}

export interface CalendarEvent extends EventContent {
  id: string;
  calendarId: string;
  cancelled: boolean;
}

/** The phone's calendar, with the differences between iOS and Android ironed out. Any call may throw `NoAnswerError`. */
export interface DeviceCalendar {
  /** Asks the user only with `ask`, and then waits for as long as they take. */
  hasPermission(ask: boolean): Promise<boolean>;
  openSettings(): Promise<void>;
  calendars(): Promise<CalendarInfo[]>;
  /** Android has none. */
  defaultCalendarId(): Promise<string | undefined>;
  createCalendar(title: string, color: string): Promise<string>;
  /** At least the events that overlap the range. On Android, one repeat rule that cannot be parsed makes it throw. */
  search(calendarId: string, from: number, to: number): Promise<CalendarEvent[]>;
  /** Nothing if there is no such event. Any other failure throws. */
  find(eventId: string): Promise<CalendarEvent | undefined>;
  create(calendarId: string, content: EventContent): Promise<string>;
  /** Takes the whole content, since what is left out gets wiped. Throws if the event is gone. */
  update(eventId: string, content: EventContent): Promise<void>;
  /** Changes nothing else of the event. */
  setNotes(event: CalendarEvent, notes: string): Promise<void>;
  /** An event that is gone already counts as removed. */
  remove(eventId: string): Promise<void>;
}
