import { ApiProperty } from '@nestjs/swagger';

export class SignInDto {
  @ApiProperty({ description: 'Send as `Authorization: Bearer <token>`.' })
  token!: string;

  @ApiProperty({ format: 'uuid' })
  uid!: string;

  @ApiProperty({ description: 'True when this sign-in created the account.' })
  isNewAccount!: boolean;
}
