// Jest stand-ins for the device modules that Access needs.
export {}
