// partysocket constructs a MessageEvent for every frame. React Native defines the Event and EventTarget
// globals that it also needs, but not this one.
globalThis.MessageEvent ??= class MessageEvent extends Event {
  constructor(type, options) {
    super(type, options);
    this.data = options?.data;
  }
};
