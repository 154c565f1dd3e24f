export const ASSET_NOTICES: {name:string;licence:string;text:string}[] = [];
export const PACKAGE_NOTICES: {name:string;licence:string;text:string}[] = [];
