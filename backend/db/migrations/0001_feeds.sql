CREATE TABLE "feeds" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sealed_url" text NOT NULL,
	"next_read_at" timestamp with time zone NOT NULL,
	CONSTRAINT "feeds_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "feeds" ADD CONSTRAINT "feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "feeds_by_next_read" ON "feeds" USING btree ("next_read_at");