// Jest stand-ins for the device modules that calls need.
export {}
