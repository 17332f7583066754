// Interfaces only. The adapters load native modules, so only an entry point imports './expo'.
export * from './browser';
export * from './connectivity';
export * from './dateTimePicker';
export * from './deviceServices';
export * from './filePicker';
export * from './fileStore';
export * from './htmlView';
export * from './links';
export * from './notificationCenter';
export * from './pushGateway';
export * from './secureStorage';
export * from './shareIntake';
