import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSchema1799545398580 implements MigrationInterface {
  name = 'CreateSchema1799545398580';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "accounts" (
                "uid" uuid NOT NULL DEFAULT gen_random_uuid(),
                "email_hash" text NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_10a546489dccae94fab84749dec" UNIQUE ("email_hash"),
                CONSTRAINT "PK_1ee96fa34c09cb105ab155d9418" PRIMARY KEY ("uid")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "sign_in_codes" (
                "email_hash" text NOT NULL,
                "code_hash" text NOT NULL,
                "attempt_count" integer NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_8e7f2b62a70450400e52875c46e" PRIMARY KEY ("email_hash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_2949e04a040903778fd85ced42" ON "sign_in_codes" ("expires_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "rate_limit_counters" (
                "subject_hash" text NOT NULL,
                "limit_name" text NOT NULL,
                "hit_count" integer NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_923ba6a0b4824728b35977bb45b" PRIMARY KEY ("subject_hash", "limit_name")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7ec50c4c6fb46dae15363f3c1d" ON "rate_limit_counters" ("expires_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "catalogue_entries" (
                "recipe_id" text NOT NULL,
                "recipe" jsonb,
                "changed_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_46292f9e4c55b0cf532c165fbea" PRIMARY KEY ("recipe_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "catalogue_versions" (
                "loaded_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "revision" integer NOT NULL,
                CONSTRAINT "PK_4d4e28a2890f06ddb675d2d6029" PRIMARY KEY ("loaded_at")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "token_hash" text NOT NULL,
                "uid" uuid NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_abaa9e068cdd390bc5210f79884" PRIMARY KEY ("token_hash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c0a2d91b41e6ef72cc0ca0b1fa" ON "sessions" ("uid")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_9cfe37d28c3b229a350e086d94" ON "sessions" ("expires_at")
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_c0a2d91b41e6ef72cc0ca0b1fa0" FOREIGN KEY ("uid") REFERENCES "accounts"("uid") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_c0a2d91b41e6ef72cc0ca0b1fa0"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9cfe37d28c3b229a350e086d94"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c0a2d91b41e6ef72cc0ca0b1fa"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP TABLE "catalogue_versions"
        `);
    await queryRunner.query(`
            DROP TABLE "catalogue_entries"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7ec50c4c6fb46dae15363f3c1d"
        `);
    await queryRunner.query(`
            DROP TABLE "rate_limit_counters"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_2949e04a040903778fd85ced42"
        `);
    await queryRunner.query(`
            DROP TABLE "sign_in_codes"
        `);
    await queryRunner.query(`
            DROP TABLE "accounts"
        `);
  }
}
