export const FILE_TYPES = {
  json: { mimeType: "application/json", UTI: "public.json" },
  ics: { mimeType: "text/calendar", UTI: "com.apple.ical.ics" },
};
